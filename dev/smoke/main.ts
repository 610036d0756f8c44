import assert from 'node:assert/strict';
import { runCommand } from '../launcher/runCommand';
import { startTemporaryDemo, startTemporaryPreview } from '../launcher/temporaryDemo';
import { launchChromium } from '../screenshots/chromium';
import { openPreviewPage, PHONE_VIEWPORT, type PreviewPage } from '../screenshots/previewPage';

const FAN_NAME = 'Parlour fan 1';

/** Drags the thumb of the only slider from 0 to `ratio` of its track. */
async function dragSlider({ page }: PreviewPage, ratio: number): Promise<void> {
  const slider = page.getByRole('slider').last();
  await slider.scrollIntoViewIfNeeded();
  const box = await slider.boundingBox();
  assert(box, 'the slider has no bounding box');
  const y = box.height / 2;
  await slider.dragTo(slider, { sourcePosition: { x: 10, y }, targetPosition: { x: box.width * ratio, y }, steps: 5 });
}

runCommand(async (services) => {
  const browser = await launchChromium(services);
  const server = await startTemporaryDemo(services);
  const previewUrl = await startTemporaryPreview(services, server.httpUrl);
  const preview = await openPreviewPage(browser, { previewUrl, language: 'en', viewport: PHONE_VIEWPORT });
  await preview.loadApp();
  await preview.signIn('operator');
  await preview.openTab('devices');
  await preview.fillField(preview.t('devices.search'), FAN_NAME);
  await preview.tapText(FAN_NAME);
  await preview.waitUntilIdle();

  await dragSlider(preview, 0.6);

  // 60 % of the fan's 1,400 RPM.
  await preview.scrollToText('840');
  const commands = await server.context.database
    .selectFrom('commands')
    .select(['action', 'value', 'status'])
    .where('source', '=', 'user')
    .execute();
  assert.deepEqual(commands, [{ action: 'setSpeed', value: 60, status: 'acked' }]);
  assert.deepEqual([...preview.errors], []);
  console.log(`Smoke test passed: ${FAN_NAME} confirmed 60 % in the browser preview.`);
});
