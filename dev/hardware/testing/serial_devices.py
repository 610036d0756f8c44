"""Serves one Modbus RTU unit for each built-in profile on the serial port that the first argument names.

Prints "ready", and then each write as the JSON array [unit_id, address, value]. Needs pymodbus 3.0.
"""

import asyncio
import json
import struct
import sys

from pymodbus.bit_write_message import WriteSingleCoilRequest
from pymodbus.datastore import ModbusServerContext, ModbusSlaveContext, ModbusSparseDataBlock
from pymodbus.pdu import ModbusResponse
from pymodbus.register_write_message import WriteSingleRegisterResponse
from pymodbus.server.async_io import ModbusSerialServer
from pymodbus.transaction import ModbusRtuFramer

TIMER_ADDRESS = 0x0200
Registers = dict[int, int]


class Unit(ModbusSlaveContext):
    """`effects` maps a written (address, value) to the (address, value) of the status word that results."""

    def __init__(
        self,
        unit_id: int,
        holding: Registers | None = None,
        inputs: Registers | None = None,
        effects: dict[tuple[int, int], tuple[int, int]] | None = None,
    ) -> None:
        super().__init__(
            hr=ModbusSparseDataBlock(holding),
            ir=ModbusSparseDataBlock(inputs),
            co=ModbusSparseDataBlock([False] * 8),
            zero_mode=True,
        )
        self.unit_id = unit_id
        self.effects = effects or {}

    def print_write(self, address: int, value: int) -> None:
        print(json.dumps([self.unit_id, address, int(value)]), flush=True)

    def setValues(self, function_code: int, address: int, values: list[int]) -> None:
        self.print_write(address, values[0])
        super().setValues(function_code, address, values)
        if (address, values[0]) in self.effects:
            status_address, status = self.effects[address, values[0]]
            super().setValues(function_code, status_address, [status])


class TimedCoilResponse(WriteSingleRegisterResponse):
    function_code = WriteSingleCoilRequest.function_code


class TimedCoilRequest(WriteSingleCoilRequest):
    """Accepts a duration in place of 0xFF00 from TIMER_ADDRESS upwards, as a Waveshare board does."""

    def decode(self, data: bytes) -> None:
        super().decode(data)
        _, self.duration = struct.unpack(">HH", data)

    def execute(self, unit: Unit) -> ModbusResponse:
        if self.address < TIMER_ADDRESS:
            return super().execute(unit)
        unit.print_write(self.address, self.duration)
        unit.setValues(self.function_code, self.address - TIMER_ADDRESS, [True])
        return TimedCoilResponse(self.address, self.duration)


ABB_EFFECTS = {(0, 0x0476): (3, 0x0231), (0, 0x047F): (3, 0x0237)}
UNITS = [
    Unit(1, {0xD001: 0, 0xD101: 1, 0xD112: 1, 0xD119: 1500}, {0xD010: 0, 0xD011: 0, 0xD027: 0}),
    Unit(2, {0x2000: 0, 0x2001: 0, 0x2100: 0, 0x2101: 0x0500, 0x210C: 0}, effects={(0x2000, 0x12): (0x2101, 0x0503)}),
    Unit(3, {0: 0, 1: 0, 3: 0x0240, 101: 0, 105: 0}, effects=ABB_EFFECTS),
    Unit(4, {0: 0, 1: 0, 3: 0x0240, 20201: 0, 20202: 0, 20227: 0, 20228: 0}, effects=ABB_EFFECTS),
    Unit(5, {49999: 0, 50009: 0, 50199: 0x0607, 16099: 0}, effects={(49999, 0x047C): (50199, 0x0E07)}),
    Unit(6, inputs={1: 0xFF33, 2: 0x0222}),
    Unit(7),
]


async def main() -> None:
    context = ModbusServerContext({unit.unit_id: unit for unit in UNITS}, single=False)
    server = ModbusSerialServer(context, ModbusRtuFramer, port=sys.argv[1], baudrate=19200, ignore_missing_slaves=True)
    server.decoder.register(TimedCoilRequest)
    await server.start()
    print("ready", flush=True)
    await server.serve_forever()


asyncio.run(main())
