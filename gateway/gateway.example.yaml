# Copy this file to gateway.yaml. docs/modbus.md describes every key.

# The app shows these values when you add a controller.
server:
  url: mqtt://192.168.1.10:1883
  username: 'username from the app'
  password: 'password from the app'

# Fans are raised to this speed after 5 minutes without the server.
fallbackSpeedPct: 80

buses:
  - protocol: rtu
    path: /dev/ttyUSB0
    baudRate: 19200
    parity: even
    devices:
      - hardwareId: north-fan-1
        profile: ebm-papst
        unitId: 1
      - hardwareId: north-fan-2
        profile: danfoss-fc51
        unitId: 2

  - protocol: tcp
    host: 192.168.1.20
    devices:
      - hardwareId: north-sensor-1
        profile: xy-md02
        unitId: 1
      - hardwareId: north-valve-1
        profile: waveshare-relay
        unitId: 2
        channel: 1
        type: sprinkler
