// Health Connect's permission screen links to the app's privacy policy through an intent. The plugin
// of react-native-health-connect sends that intent to the main activity, where JavaScript cannot
// tell it from a normal launch. This plugin replaces it, and opens the policy in the browser.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const ACTIVITY_NAME = 'HealthPrivacyPolicyActivity';

/** Android 13 and earlier start the activity itself. */
const ACTIVITY = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Android 14 and later start this alias, and show no permission prompt without it. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': '.ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function renderActivitySource(packageName, policyUrl) {
  return `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${policyUrl}")))
    finish()
  }
}
`;
}

/** A prebuild without `--clean` starts from the previous manifest, which already has `element`. */
function upsertElement(elements = [], element) {
  const name = element.$['android:name'];
  return [...elements.filter(({ $ }) => $['android:name'] !== name), element];
}

function withActivityDeclaration(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return modConfig;
  });
}

function withActivitySource(config, policyUrl) {
  async function writeSource(modConfig) {
    const packageName = modConfig.android.package;
    const sourceRoot = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/java');
    const directory = path.join(sourceRoot, ...packageName.split('.'));
    await mkdir(directory, { recursive: true });
    const source = renderActivitySource(packageName, policyUrl);
    await writeFile(path.join(directory, `${ACTIVITY_NAME}.kt`), source);
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeSource]);
}

module.exports = function withHealthPrivacyPolicy(config, { policyUrl }) {
  return withActivitySource(withActivityDeclaration(config), policyUrl);
};
