import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPacketSizeGuard } from './packetSizeGuard';

function createPacket(bodyBytes) {
  const lengthBytes = bodyBytes < 128 ? [bodyBytes] : [0x80 | (bodyBytes % 128), Math.floor(bodyBytes / 128)];
  return Buffer.concat([Buffer.from([0x30, ...lengthBytes]), Buffer.alloc(bodyBytes, 0xff)]);
}

it('reports the first oversized packet however the stream is split into chunks', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(330)), fc.integer({ min: 1, max: 500 }), (bodySizes, chunkBytes) => {
      const stream = Buffer.concat(bodySizes.map(createPacket));
      let reportedBytes;
      const inspectChunk = createPacketSizeGuard(300, (packetBytes) => (reportedBytes ??= packetBytes));

      for (let offset = 0; offset < stream.length; offset += chunkBytes) {
        inspectChunk(stream.subarray(offset, offset + chunkBytes));
      }

      expect(reportedBytes).toBe(bodySizes.find((bodyBytes) => bodyBytes > 300));
    }),
  );
});
