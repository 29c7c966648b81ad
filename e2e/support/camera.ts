import { openApp } from './app';

/** Gives `page` a camera whose picture `showToCamera` sets. Call it before the app is opened. */
export async function installCamera(page) {
  await page.context().grantPermissions(['camera']);
  // expo-camera's decoder for browsers loads from a CDN.
  await page.route('**/zxing_reader.wasm', (route) =>
    route.fulfill({ path: 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm' }),
  );
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 720 });
      const context = canvas.getContext('2d');
      const stream = canvas.captureStream();
      const timer = setInterval(() => {
        if (!stream.active) clearInterval(timer);
        context.fillStyle = '#3a362e';
        context.fillRect(0, 0, canvas.width, canvas.height);
        if (globalThis.cameraPicture) context.drawImage(globalThis.cameraPicture, 70, 190, 340, 340);
      }, 100);
      return stream;
    };
  });
}

export function showToCamera(page, png) {
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    globalThis.cameraPicture = image;
  }, png.toString('base64'));
}

/** The pixels of the QR code on a Present QR screen. */
export function captureQrCode(customerPage) {
  return customerPage.getByRole('img', { name: /^QR code/ }).screenshot();
}

/** Opens Present QR on another phone and returns the QR code's pixels. */
export async function presentVoucher(browser, { customer, voucher }) {
  const customerPage = await browser.newPage();
  await openApp(customerPage, `/present/${voucher.id}`, customer);
  const png = await captureQrCode(customerPage);
  await customerPage.close();
  return png;
}

/** Opens Validate as `member`, with `png` in front of the camera. */
export async function scanQrCode(page, member, png) {
  await installCamera(page);
  await openApp(page, '/business/validate', member);
  await showToCamera(page, png);
}

export async function pressKeys(page, digits) {
  for (const digit of digits) await page.getByRole('button', { name: digit, exact: true }).click();
}
