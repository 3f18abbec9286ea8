import { screen } from '@testing-library/react-native';

import {
  createCareWish,
  createClinicalData,
  createTestResult,
  LINK_CODE,
} from '../../../test/factories/clinical';
import { createMedication, createProfile, createVital } from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';

async function openLinkedTab(overrides = {}) {
  const app = await renderApp({
    records: {
      profiles: [createProfile({ clinicalLinkCode: LINK_CODE })],
      medications: [createMedication()],
      vitals: [createVital()],
    },
    prepare: ({ api }) => api.addLinkCode(LINK_CODE, createClinicalData(overrides)),
  });
  await app.user.press(screen.getByRole('tab', { name: 'Clinical' }));
  await screen.findByText('Records of Taro Yamada');
  return app;
}

describe('the Clinical tab', () => {
  it('shows values verbatim with one-sided ranges, and an unknown flag as not rated', async () => {
    const tests = [
      { item: 'A', refLow: null, refHigh: 0.3, value: '<0.1', flag: 'N' },
      { item: 'B', refLow: 40, refHigh: null, value: '35', flag: 'L' },
      { item: 'C', refLow: 0, refHigh: 5, value: '6', flag: 'H' },
      { item: 'D', refLow: null, refHigh: null, value: '陰性', flag: null },
    ].map((result) => createTestResult({ ...result, unit: null }));
    await openLinkedTab({ tests });
    const rows = screen.getAllByRole('button', { name: /^[A-D], / });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'A, <0.1, In range, Range ≤0.3',
      'B, 35, Low, Range ≥40',
      'C, 6, High, Range 0–5',
      'D, 陰性, Not rated',
    ]);
  });

  it('refuses an unknown code', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('tab', { name: 'Clinical' }));
    await user.paste(await screen.findByPlaceholderText('XXXX-XXXX-XXXX'), LINK_CODE);
    await user.press(screen.getByRole('button', { name: 'Link' }));
    expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
  });

  it('hides the data of a revoked code even on a full disk', async () => {
    const { user, api, services, t } = await openLinkedTab();
    services.storage.setDiskFull(true);
    api.revokeLinkCode(LINK_CODE);
    await user.press(screen.getByRole('button', { name: t('clinical:refresh') }));
    expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
  });

  it('lists prescriptions', async () => {
    const { user } = await openLinkedTab();
    await user.press(screen.getByRole('tab', { name: 'Prescriptions' }));
    expect(screen.getByText('Metformin 250mg')).toBeOnTheScreen();
  });

  it('charts a tapped item', async () => {
    const { user } = await openLinkedTab();
    await user.press(screen.getByRole('button', { name: /^HbA1c, / }));
    expect(await screen.findByLabelText(/^Chart of HbA1c/)).toBeOnTheScreen();
  });

  it('marks a replaced care wish as earlier', async () => {
    const careWishes = [createCareWish(), createCareWish({ recordedOn: '2025-01-01' })];
    const { user } = await openLinkedTab({ careWishes });
    await user.press(screen.getByRole('button', { name: 'Care wishes' }));
    expect(await screen.findAllByText('Earlier wish')).toHaveLength(1);
  });
});

describe('the visit summary', () => {
  async function shareJapanesePdf() {
    const { user, services } = await openLinkedTab();
    await user.press(screen.getByRole('button', { name: 'Visit summary' }));
    await user.press(await screen.findByRole('button', { name: 'Share or print a PDF' }));
    await user.press(screen.getByRole('radio', { name: '日本語' }));
    await user.press(screen.getByRole('button', { name: 'Create the PDF' }));
    return services.fileSharing.listSharedFiles()[0];
  }

  it('shares a PDF in the chosen language', async () => {
    expect((await shareJapanesePdf()).fileName).toBe('受診用まとめ_2026-06-15.pdf');
  });

  it('shares no care wishes by default', async () => {
    expect((await shareJapanesePdf()).body).not.toContain('Place of care');
  });
});
