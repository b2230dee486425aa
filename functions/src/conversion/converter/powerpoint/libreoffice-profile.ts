import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SECURITY_SETTINGS = {
  BlockUntrustedRefererLinks: true,
  DisableActiveContent: true,
  DisableMacrosExecution: true,
  MacroSecurityLevel: 3,
};

/** An embedded document is drawn from its saved preview, and never opened. */
const EMBEDDED_DOCUMENT_SETTINGS = {
  ExcelToCalc: false,
  PowerPointToImpress: false,
  WinWordToWriter: false,
};

/** LibreOffice opens URLs through content providers. This list has none for a network protocol. */
const CONTENT_PROVIDERS_BY_SCHEME = {
  file: 'FileContentProvider',
  'vnd.sun.star.expand': 'ExpandContentProvider',
  'vnd.sun.star.pkg': 'PackageContentProvider',
  'vnd.sun.star.tdoc': 'TransientDocumentsContentProvider',
  'vnd.sun.star.zip': 'PackageContentProvider',
};

/** Writes a user profile that runs no macro and loads nothing that a document links to. */
export async function writeProfile(profileDirectory: string): Promise<void> {
  const providers = Object.entries(CONTENT_PROVIDERS_BY_SCHEME).map(
    ([scheme, serviceName], index) =>
      `<node oor:name="Provider${index}" oor:op="replace">${formatProperties({
        ServiceName: `com.sun.star.ucb.${serviceName}`,
        URLTemplate: scheme,
        Arguments: '',
      })}</node>`,
  );
  // The SVG filter is removed because it reads the local files that an SVG image names.
  const registry = `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    ${formatProperties(SECURITY_SETTINGS)}
  </item>
  <item oor:path="/org.openoffice.Office.Common/Filter/Microsoft/Import">
    ${formatProperties(EMBEDDED_DOCUMENT_SETTINGS)}
  </item>
  <item oor:path="/org.openoffice.ucb.Configuration/ContentProviders/Local/SecondaryKeys">
    <node oor:name="Office" oor:op="replace">
      <node oor:name="ProviderData">${providers.join('')}</node>
    </node>
  </item>
  <item oor:path="/org.openoffice.TypeDetection.GraphicFilter/Filters">
    <node oor:name="svg_Import" oor:op="remove"/>
    <node oor:name="svgz_Import" oor:op="remove"/>
  </item>
</oor:items>`;
  await mkdir(join(profileDirectory, 'user'), { recursive: true });
  await writeFile(join(profileDirectory, 'user/registrymodifications.xcu'), registry);
}

function formatProperties(values: Record<string, boolean | number | string>): string {
  return Object.entries(values)
    .map(([name, value]) => `<prop oor:name="${name}"><value>${value}</value></prop>`)
    .join('');
}
