import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { HOUR_MS, MINUTE_MS } from '@fanstead/domain/time';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createBarn, createDevice, createMember } from '../../testing/fixtures';
import { getMails } from '../../testing/testAccounts';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';

const CYCLE_MS = 10_000;

let server, receiver, farm, webhookBodies, answerWebhook, isSmtpDown;

beforeAll(async () => {
  receiver = createServer(async (request, response) => {
    webhookBodies.push(await json(request));
    answerWebhook(response);
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    environment: { ALARM_WEBHOOK_URL: `http://127.0.0.1:${receiver.address().port}/siren?token=secret-token` },
    mailTransport: {
      async sendMail(mail) {
        if (isSmtpDown) throw new Error('connection refused');
        server.sentMails.push(mail);
      },
    },
  });
});
afterAll(async () => {
  await server.close();
  receiver.close();
});
beforeEach(async () => {
  farm = await createTestFarm(server);
  webhookBodies = [];
  answerWebhook = (response) => response.end();
  isSmtpDown = false;
});
afterEach(async () => {
  // Every company shares the webhook, so no test may leave a source of alarms.
  await server.database.deleteFrom('devices').execute();
  await server.database.deleteFrom('webhookDeliveries').execute();
});

async function getSubjects(member = farm.admin) {
  return (await getMails(server, member.email)).map(({ subject }) => subject);
}

async function raiseFaultAlarm() {
  await farm.addDevice({}, { on: false, fault: 'overload' });
  await server.clock.jump(CYCLE_MS);
}

async function raiseAndMailOfflineAlarm() {
  const fan = await farm.addDevice({ name: 'Fan 1' });
  await server.clock.jump(5 * MINUTE_MS);
  await server.clock.jump(MINUTE_MS);
  await server.context.mailOutbox.deliverDueMails();
  return fan;
}

async function keepReporting(sensor, report, durationMin) {
  for (let elapsedMin = 0; elapsedMin < durationMin; elapsedMin += 4) {
    await farm.controller.sendReport(sensor, report);
    await server.clock.jump(4 * MINUTE_MS);
  }
}

describe('alarm mail', () => {
  it('is one message per recipient for a power cut in a barn with 30 devices', async () => {
    const operator = await createMember(server, farm.companyId, 'operator');
    // The last reports are spread over 56 s.
    for (let groupIndex = 0; groupIndex < 3; groupIndex++) {
      await Promise.all(Array.from({ length: 10 }, () => farm.addDevice({}, { on: true })));
      await server.clock.jump(28_000);
    }

    await server.clock.jump(3 * MINUTE_MS);
    await server.clock.advance(3 * MINUTE_MS);

    const mails = await getMails(server, operator.email);
    expect(mails).toHaveLength(1);
    expect(mails[0].text.match(/^- .* is offline\.$/gm)).toHaveLength(30);
    expect(await getSubjects()).toEqual([expect.stringContaining('(+29 more)')]);
  });

  it('is one message per barn', async () => {
    await createDevice(server, await createBarn(server, farm.companyId, { name: 'Shed' }), { name: 'Fan 2' });

    await raiseAndMailOfflineAlarm();

    expect((await getSubjects()).sort()).toEqual([
      'Alarm in Main barn – Fan 1 is offline.',
      'Alarm in Shed – Fan 2 is offline.',
    ]);
  });

  it('goes neither to a viewer nor to a member who turned it off', async () => {
    const viewer = await createMember(server, farm.companyId, 'viewer');
    const operator = await createMember(server, farm.companyId, 'operator');
    await server.database
      .updateTable('memberships')
      .set({ alarmMailEnabled: false })
      .where('userId', '=', operator.id)
      .execute();

    await raiseAndMailOfflineAlarm();

    expect([await getSubjects(viewer), await getSubjects(operator)]).toEqual([[], []]);
  });

  it("uses each recipient's language and unit", async () => {
    const german = await createMember(server, farm.companyId, 'operator', { language: 'de', tempUnit: 'F' });
    const arabic = await createMember(server, farm.companyId, 'operator', { language: 'ar' });

    await keepReporting(await farm.addDevice({ type: 'sensor', name: 'S1' }), { tempC: 36.5 }, 8);

    expect(await getSubjects(german)).toEqual(['Alarm: Main barn – S1: Übertemperatur, 97,7 °F (Grenzwert 95 °F).']);
    expect(await getSubjects(arabic)).toEqual([expect.stringContaining('٣٦٫٥ °م')]);
  });

  it('repeats after 15 min, across a restart', async () => {
    await raiseAndMailOfflineAlarm();
    await server.restart(MINUTE_MS);

    await server.clock.jump(14 * MINUTE_MS - CYCLE_MS);
    expect(await getSubjects()).toHaveLength(1);
    await server.clock.jump(CYCLE_MS);
    expect(await getSubjects()).toHaveLength(2);
  });

  it('does not repeat after the acknowledgement', async () => {
    await raiseAndMailOfflineAlarm();
    const [alarm] = (await farm.admin.api.get('/alarms')).body;

    await farm.admin.api.post(`/alarms/${alarm.id}/acknowledge`);
    await server.clock.jump(HOUR_MS);

    expect(await getSubjects()).toHaveLength(1);
  });

  it('repeats an uncleared highTemp alarm 45 min after its acknowledgement, across a restart', async () => {
    const sensor = await farm.addDevice({ type: 'sensor' });
    await keepReporting(sensor, { tempC: 36 }, 8);
    const [alarm] = (await farm.admin.api.get('/alarms')).body;
    await farm.admin.api.post(`/alarms/${alarm.id}/acknowledge`);
    await server.restart(45 * MINUTE_MS - 2 * CYCLE_MS);

    await server.clock.jump(CYCLE_MS);
    expect(await getSubjects()).toHaveLength(1);
    await server.clock.jump(CYCLE_MS);
    expect(await getSubjects()).toHaveLength(2);
  });

  it('does not repeat after the alarm has cleared', async () => {
    const fan = await raiseAndMailOfflineAlarm();

    await keepReporting(fan, { on: true }, 20);

    expect(await getSubjects()).toHaveLength(1);
  });

  it('arrives once after an SMTP outage that spans several repeats', async () => {
    isSmtpDown = true;
    await raiseAndMailOfflineAlarm();
    await server.clock.jump(15 * MINUTE_MS);
    await server.clock.jump(15 * MINUTE_MS);
    await server.context.mailOutbox.deliverDueMails();

    isSmtpDown = false;
    await server.clock.jump(2 * MINUTE_MS);

    expect(await getSubjects()).toHaveLength(1);
  });

  it('is not sent for a second heatStress alarm of the barn within a day', async () => {
    const sensor = await farm.addDevice({ type: 'sensor' });

    for (const tempC of [30, 20, 30]) await keepReporting(sensor, { tempC, humidityPct: 80 }, 36);

    expect((await farm.admin.api.get('/alarms?kind=heatStress')).body).toHaveLength(2);
    expect(await getSubjects()).toEqual(['Alarm in Main barn – Heat stress, THI 82.9 (limit 80).']);
  });
});

describe('webhook', () => {
  it('receives a raised alarm once', async () => {
    await raiseFaultAlarm();

    await server.clock.jump(MINUTE_MS);

    expect(webhookBodies).toMatchObject([{ kind: 'fault' }]);
    expect(webhookBodies).toEqual((await farm.admin.api.get('/alarms')).body);
  });

  it('is retried after an error status, across a restart', async () => {
    answerWebhook = (response) => response.writeHead(webhookBodies.length === 1 ? 503 : 204).end();
    await raiseFaultAlarm();

    await server.restart();
    await server.clock.advance(2 * CYCLE_MS);

    expect(webhookBodies).toMatchObject([{ kind: 'fault' }, { id: webhookBodies[0].id }]);
  });

  it('is dropped after one hour, with a log entry that omits the URL', async () => {
    answerWebhook = (response) => response.destroy();
    await farm.admin.api.post('/alarms/test');

    await server.clock.jump(HOUR_MS);
    await server.clock.jump(5 * MINUTE_MS);

    expect(webhookBodies).toHaveLength(1);
    expect(server.logEntries.at(-1).msg).toBe('alarms for ALARM_WEBHOOK_URL expired before delivery');
    expect(JSON.stringify(server.logEntries)).not.toContain('secret-token');
  });

  it('delays no alarm while the receiver does not answer', async () => {
    const openResponses = [];
    answerWebhook = (response) => openResponses.push(response);
    await farm.admin.api.post('/alarms/test');
    const delivery = server.clock.jump(CYCLE_MS);
    await expect.poll(() => openResponses.length).toBe(1);

    await raiseFaultAlarm();

    expect((await farm.admin.api.get('/alarms')).body).toHaveLength(1);
    openResponses[0].end();
    await delivery;
  });
});

describe('test alarm', () => {
  it('reaches the recipients and the webhook, and is not stored', async () => {
    const { body } = await farm.admin.api.post('/alarms/test');
    await server.clock.jump(MINUTE_MS);

    expect(body).toEqual({ recipientCount: 1, hasWebhook: true });
    expect(await getSubjects()).toEqual(['Test alarm from Test Farm']);
    expect(webhookBodies).toMatchObject([{ kind: 'test', companyId: farm.companyId }]);
    expect((await farm.admin.api.get('/alarms')).body).toEqual([]);
  });

  it('is forbidden for an operator', async () => {
    const operator = await createMember(server, farm.companyId, 'operator');

    expect((await operator.api.post('/alarms/test')).status).toBe(403);
  });

  it('is limited to 5 in 15 min', async () => {
    const responses = await Promise.all(Array.from({ length: 6 }, () => farm.admin.api.post('/alarms/test')));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
  });
});
