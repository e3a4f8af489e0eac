const fs = require('node:fs');
const sharp = require('sharp');
const { writeIcons } = require('../../scripts/icons');
const { tempFolderPerTest } = require('./support');

const inTemp = tempFolderPerTest();

test('the icons meet the stores’ and launchers’ rules', async () => {
  await writeIcons(inTemp());
  const open = (name) => sharp(fs.readFileSync(inTemp(name)));

  expect(await open('icon.png').metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
  expect((await open('splash-icon.png').stats()).isOpaque).toBe(false);
  expect(await open('favicon.png').metadata()).toMatchObject({ width: 96, height: 96 });

  const alpha = await open('adaptive-icon.png').extractChannel('alpha').raw().toBuffer();
  const { floor, hypot, max } = Math;
  const reach = alpha.reduce(
    (most, value, at) =>
      value ? max(most, hypot((at % 1024) - 512, floor(at / 1024) - 512)) : most,
    0,
  );
  expect(reach).toBeGreaterThan(200);
  expect(reach).toBeLessThan((1024 * 33) / 108);
});
