// The browser preview styles with real CSS, and NativeWind is inactive in the other Jest tests.
// These tests run the compiler and the runtime that style a phone.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { setupAllComponents, StyleSheet } from 'react-native-css-interop/test';
import ts from 'typescript';
import { Button } from '@/components/ui/Button';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { settingsStore } from '@/lib/settings';
import { palettes } from '@/lib/theme/tokens';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
  { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
);
const nativeStyles = cssToReactNativeRuntime(css, {
  inlineRem: 16,
  ignorePropertyWarningRegex: ['^--tw-'],
});

/** The words of each string in a prop, variable or function whose name contains "className". */
function findClassNames(node, isInClassName = false) {
  // The strings of a comparison are not classes.
  if (node.operatorToken?.kind === ts.SyntaxKind.EqualsEqualsEqualsToken) return [];
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    return isInClassName ? (node.text.match(/\S+/g) ?? []) : [];
  }
  const isClassName = isInClassName || /class_?name/i.test(node.name?.text ?? '');
  const classNames = [];
  node.forEachChild((child) => void classNames.push(...findClassNames(child, isClassName)));
  return classNames;
}

function listUsedClassNames() {
  const filePaths = ['app', 'components'].flatMap((name) => ts.sys.readDirectory(name, ['.tsx']));
  const sourceFiles = filePaths.map((filePath) =>
    ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest),
  );
  return [...new Set(sourceFiles.flatMap((sourceFile) => findClassNames(sourceFile)))];
}

test('every class in the source compiles to a native style', () => {
  const classNames = listUsedClassNames();
  const { rules } = nativeStyles;
  expect(classNames).toContain('bg-surface');
  expect(classNames.filter((name) => !rules[name] || rules[name].warnings)).toEqual([]);
});

describe('a button', () => {
  beforeEach(() => {
    setupAllComponents();
    StyleSheet.registerCompiled(nativeStyles);
    settingsStore.setState({ theme: 'day' });
    render(
      <ThemeScope>
        <Button variant="secondary" label="Save" onPress={jest.fn()} />
      </ThemeScope>,
    );
  });

  test("takes its theme's color", () => {
    expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: palettes.day.accentSurface });
  });

  test('follows a change of theme', async () => {
    await act(async () => settingsStore.setState({ theme: 'night' }));
    expect(screen.getByRole('button')).toHaveStyle({
      backgroundColor: palettes.night.accentSurface,
    });
  });

  test('dims while it is pressed', () => {
    fireEvent(screen.getByRole('button'), 'pressIn');
    expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.7);
  });
});
