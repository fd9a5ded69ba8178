import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { RunActivity } from '../src/device/run-activity';

const PROJECT_ROOT = join(__dirname, '..');
const CONTENT = {
  runId: 'run-1',
  machineName: 'Basement left',
  machineColor: '#8B5CF6',
  machineType: 'washer',
  cycleName: 'Cotton 40°',
  startMs: 1_800_000_000_000,
  endMs: 1_800_005_400_000,
  isFinished: false,
};
const INTERVAL = { lower: CONTENT.startMs, upper: CONTENT.endMs };

const runtime = createContext();

// Builds the JavaScript runtime of the widget extension with the script that Xcode runs.
beforeAll(() => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'widget-runtime-'));
  const bundlePath = join(outputDirectory, 'ExpoWidgets.bundle');
  try {
    const scriptPath = require.resolve('expo-widgets/scripts/build-bundle.mjs');
    execFileSync(process.execPath, [scriptPath, PROJECT_ROOT, '--bundle-output', bundlePath], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
    runInContext(readFileSync(bundlePath, 'utf8'), runtime);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});

/** Evaluates a compiled layout the way that the library's WidgetsJSRuntime.swift does. */
function renderLayout(layoutSource, content, environment) {
  runtime.__expoWidgetLayout = runInContext(`(${layoutSource})`, runtime);
  return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(content, environment)));
}

function renderActivity({ isStale = false, ...overrides } = {}) {
  return renderLayout(RunActivity, { ...CONTENT, ...overrides }, { colorScheme: 'dark', isStale });
}

function getNodes(node) {
  return [node, ...[node.props.children ?? []].flat().flatMap(getNodes)];
}

function getProps(node, type) {
  return getNodes(node)
    .filter((descendant) => descendant.type === type)
    .map((descendant) => descendant.props);
}

function getTexts(node) {
  return getProps(node, 'TextView').flatMap((props) => props.text ?? []);
}

test('the runtime rejects a layout that refers to module scope', () => {
  function Layout() {
    'widget';
    return { banner: INTERVAL };
  }

  expect(() => renderLayout(Layout, {}, {})).toThrow('INTERVAL is not defined');
});

describe('while running', () => {
  test.each(['banner', 'expandedBottom'])('%s names the machine and the cycle', (region) => {
    expect(getTexts(renderActivity()[region])).toEqual(['Basement left', 'Cotton 40°', 'ends']);
  });

  test.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedTrailing'])(
    '%s has a countdown that iOS updates',
    (region) => {
      expect(getProps(renderActivity()[region], 'TextView')).toContainEqual(
        expect.objectContaining({ timerInterval: INTERVAL, countsDown: true }),
      );
    },
  );

  test.each(['banner', 'expandedBottom', 'minimal'])(
    '%s has a progress view that iOS updates',
    (region) => {
      expect(getProps(renderActivity()[region], 'ProgressView')).toMatchObject([
        { timerInterval: INTERVAL, countsDown: false },
      ]);
    },
  );

  test('the progress bar has the color of the machine', () => {
    const [{ modifiers }] = getProps(renderActivity().banner, 'ProgressView');

    expect(JSON.stringify(modifiers.find(({ $type }) => $type === 'tint'))).toContain('#8B5CF6');
  });

  test('iOS formats the end time, so that it follows the zone and the 12-hour setting', () => {
    expect(getProps(renderActivity().banner, 'TextView')).toContainEqual(
      expect.objectContaining({ date: CONTENT.endMs, dateStyle: 'time' }),
    );
  });

  test.each([
    { machineType: 'washer', expected: 'washer.fill' },
    { machineType: 'dryer', expected: 'dryer.fill' },
  ])('a $machineType has the symbol $expected', ({ machineType, expected }) => {
    expect(renderActivity({ machineType }).compactLeading.props.systemName).toBe(expected);
  });
});

describe.each([
  { cause: 'the stale date has passed', overrides: { isStale: true } },
  { cause: 'the run is finished', overrides: { isFinished: true } },
])('when $cause', ({ overrides }) => {
  test.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedTrailing'])(
    '%s says Done',
    (region) => {
      expect(getTexts(renderActivity(overrides)[region])).toContain('Done');
    },
  );

  test('the progress bar is full', () => {
    expect(getProps(renderActivity(overrides).banner, 'ProgressView')).toMatchObject([
      { value: 1 },
    ]);
  });

  test('minimal shows a check mark', () => {
    expect(renderActivity(overrides).minimal.props.systemName).toBe('checkmark.circle.fill');
  });
});

test.each([false, true])('the extension can draw every view with isStale=%s', (isStale) => {
  const sourcePath = require.resolve('expo-widgets/ios/Widgets/DynamicView.swift');
  const cases = readFileSync(sourcePath, 'utf8').matchAll(/case "(\w+)":/g);
  const supportedTypes = Array.from(cases, ([, type]) => type);

  const nodes = Object.values(renderActivity({ isStale })).flatMap(getNodes);

  expect(supportedTypes).toEqual(expect.arrayContaining(nodes.map((node) => node.type)));
});
