import { getButton, signIn } from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { chooseFile, createZipFile } from '../support/upload-driver';

const INDEX_HTML = `<title>Battery payback calculator</title>
  <link rel="stylesheet" href="https://fonts.example.com/css2?family=Inter:wght@400;700&display=swap">
  <script src="https://cdn.example.com/chart.js"></script>
  <img src="images/logo.png"><iframe src="https://video.example.com/embed/tour"></iframe>`;

test('uploading an HTML5 package', async ({ page, organisation }) => {
  await signIn(page, organisation.manager.email);
  await getButton(page, 'Upload a file').click();
  await chooseFile(page, await createZipFile('Calculator.zip', { 'main.html': '' }));
  await expect(page.getByText(/has no index\.html/)).toBeVisible();
  await captureScreen(page, 'package-refused');

  const files = { 'index.html': INDEX_HTML, 'tariffs.html': '<title>Tariffs</title>' };
  await chooseFile(page, await createZipFile('Payback calculator.zip', files));
  await getButton(page, 'Upload').click();
  await expect(page.getByText('Check before presenting')).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'package-report');

  await getButton(page, 'Show 2 more').click();
  await getButton(page, 'Show fewer').evaluate((button) =>
    button.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'package-report-expanded');
});
