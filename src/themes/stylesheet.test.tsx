import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'nativewind';
import { View } from 'react-native';

import { createTestServices } from '../../test/support/createTestServices';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Text } from '../components/Text';
import { PreferencesProvider, usePreferences } from '../hooks/usePreferences';
import { ServicesContext } from '../hooks/useServices';
import { getPalette } from './palettes';
import { ThemeProvider } from './ThemeProvider';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const CLASS_ATTRIBUTE_PATTERN = /[cC]lassName=(?:"([^"]*)"|\{`([^`]*)`)/g;
const INTERPOLATION_PATTERN = /\$\{[^}]*\}/g;

/** The literal classes of every `className` attribute. */
function listClassNames() {
  const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.tsx') && !name.endsWith('.test.tsx'))
    .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
  const classNames = [...sourceText.matchAll(CLASS_ATTRIBUTE_PATTERN)].flatMap(
    ([, string, template]) => (string ?? template).replace(INTERPOLATION_PATTERN, '').split(' '),
  );
  return [...new Set(classNames)].filter(Boolean);
}

function renderThemed(element) {
  render(
    <ServicesContext.Provider value={createTestServices()}>
      <PreferencesProvider>
        <ThemeProvider>{element}</ThemeProvider>
      </PreferencesProvider>
    </ServicesContext.Provider>,
  );
}

function AccentButton() {
  const { updatePreferences } = usePreferences();
  return <Button label="Green" onPress={() => updatePreferences({ accent: 'green' })} />;
}

describe('the native stylesheet', () => {
  it('has a style without warnings for every class of the source', () => {
    const classNames = listClassNames();
    const unsupportedNames = classNames.filter((name) => {
      const ruleSet = StyleSheet.getGlobalStyle(name);
      return !ruleSet || ruleSet.warnings;
    });

    expect(classNames).toContain('flex-row');
    expect(unsupportedNames).toEqual([]);
  });

  it('merges the classes of a text with its font', async () => {
    renderThemed(<Text className="underline">Label</Text>);

    expect(await screen.findByText('Label')).toHaveStyle({
      textDecorationLine: 'underline',
      fontFamily: 'Rubik-Regular',
    });
  });

  it('recolors a mounted view when the accent changes', async () => {
    renderThemed(<AccentButton />);

    fireEvent.press(await screen.findByRole('button'));

    const { accent } = getPalette('green', 'light').colors;
    expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: accent });
  });

  it('dims a button while it is pressed', async () => {
    renderThemed(<AccentButton />);

    fireEvent(await screen.findByRole('button'), 'pressIn');

    expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.7);
  });

  it('colors the content of a dialog', async () => {
    renderThemed(
      <Dialog title="Title">
        <View testID="content" className="bg-dangerTint" />
      </Dialog>,
    );

    const { dangerTint } = getPalette('blue', 'light').colors;
    expect(await screen.findByTestId('content')).toHaveStyle({ backgroundColor: dangerTint });
  });
});
