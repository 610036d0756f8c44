/**
 * Returns a function that follows the MQTT framing of a byte stream, chunk by chunk. It calls
 * `onOversizedPacket` as soon as a fixed header announces more than `maxBytes`, before the body is buffered.
 */
export function createPacketSizeGuard(
  maxBytes: number,
  onOversizedPacket: (packetBytes: number) => void,
): (chunk: Buffer) => void {
  let unreadBodyBytes = 0;
  let headerIndex = 0;
  let remainingLength = 0;

  return (chunk) => {
    let offset = unreadBodyBytes;
    while (offset < chunk.length) {
      const byte = chunk.readUInt8(offset);
      offset += 1;
      // Byte 0 is the packet type. The length follows in 7-bit groups; a set top bit announces another.
      if (headerIndex > 0) remainingLength += (byte & 0x7f) * 128 ** (headerIndex - 1);
      const isHeaderComplete = headerIndex > 0 && byte < 0x80;
      headerIndex += 1;
      if (!isHeaderComplete) continue;
      if (remainingLength > maxBytes) return onOversizedPacket(remainingLength);
      offset += remainingLength;
      headerIndex = 0;
      remainingLength = 0;
    }
    unreadBodyBytes = offset - chunk.length;
  };
}
