import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const LIBRARY_DIRECTORY = path.resolve('node_modules/expo-widgets');

/** Runs the command of the library's `build-bundle.mjs`, with its output in a temporary directory. */
function buildRuntimeScript() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hitchlight-widget-'));
  const outputPath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  try {
    execFileSync(
      process.execPath,
      [
        'node_modules/expo/bin/cli',
        'export:embed',
        '--platform=ios',
        `--bundle-output=${outputPath}`,
        `--entry-file=${path.join(LIBRARY_DIRECTORY, 'bundle/index.ts')}`,
        '--dev=false',
        '--skip-server',
      ],
      {
        env: {
          ...process.env,
          NODE_ENV: 'production',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_OVERRIDE_METRO_CONFIG: path.join(LIBRARY_DIRECTORY, 'metro.config.js'),
        },
        stdio: 'pipe',
      },
    );
    return fs.readFileSync(outputPath, 'utf8');
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

/**
 * Loads the script that the widget extension runs. The returned function evaluates a layout string
 * in it, as WidgetsJSRuntime.swift does, and returns the view tree.
 */
export function loadIosWidgetRuntime() {
  const context = vm.createContext();
  vm.runInContext(buildRuntimeScript(), context);
  return function renderLayout(layout, props, environment) {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
