import { useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { createFamilyProfile, createProfile } from '../../../test/factories/records';
import { useActiveProfile } from '../../hooks/records/useProfiles';
import { TabProfileProvider, useTabProfile } from './TabProfileProvider';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('../../hooks/records/useProfiles', () => ({ useActiveProfile: jest.fn() }));

/** Switches a hidden tab from Taro to Hana, and returns the name in each commit that follows. */
function listCommittedNames({ isFocusedAfterSwitch }) {
  const names = [];
  function Tab() {
    const { name } = useTabProfile();
    useLayoutEffect(() => void names.push(name));
    return null;
  }
  const createTree = (profile, isFocused) => {
    jest.mocked(useActiveProfile).mockReturnValue(profile);
    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    return (
      <TabProfileProvider>
        <Tab />
      </TabProfileProvider>
    );
  };
  render(createTree(createProfile(), false));
  screen.rerender(createTree(createFamilyProfile(), isFocusedAfterSwitch));
  return names.slice(1);
}

it('gives a focused tab the new profile in the first commit', () => {
  expect(listCommittedNames({ isFocusedAfterSwitch: true })).toEqual(['Hana']);
});

it('gives a hidden tab the new profile in a later commit', () => {
  expect(listCommittedNames({ isFocusedAfterSwitch: false })).toEqual(['Taro', 'Hana']);
});
