import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, CodeGenerator, withAndroidManifest, withAppDelegate, withDangerousMod } =
  configPlugins;

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS_XML = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS_XML}</cloud-backup>
  <device-transfer>${EXCLUSIONS_XML}</device-transfer>
</data-extraction-rules>
`;

const DOCUMENT_EXCLUSION_SWIFT = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentValues = URLResourceValues()
    documentValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(documentValues)`;

function withExtractionRulesFile(config) {
  async function writeRules(modConfig) {
    const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), RULES_XML);
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeRules]);
}

/** Since Android 12, `allowBackup: false` no longer stops a transfer to another phone. */
function withExtractionRules(config) {
  return withAndroidManifest(withExtractionRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}

/** expo-file-system cannot exclude a directory. AsyncStorage excludes its own. */
function withDocumentExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: DOCUMENT_EXCLUSION_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: 'majung-backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/** Keeps the app's data out of backups and of transfers to another phone. */
export default function withoutBackup(config) {
  return withDocumentExclusion(withExtractionRules(config));
}
