import { describe, expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildReport } from '../../../tests/fixtures/reportContent.js';
import { createFakeLiveQuery } from '../../../tests/support/fakeServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { CompareScreen } from './CompareScreen.js';
import { ReportsScreen } from './ReportsScreen.js';

// FlatList updates itself on a timer, outside act.
jest.useFakeTimers();

const REPORTS = [1900, 1200, 1500, 1700, 1600].map((rentAmount, index) =>
  buildReport({
    id: `home${index}`,
    viewedAt: Date.UTC(2027, 0, 20 - index),
    property: { title: `Home ${index}`, rentAmount },
  }),
);

function renderWithReports(ScreenComponent, { reports = REPORTS, ratingsState, params } = {}) {
  const reportsQuery = createFakeLiveQuery(reports);
  const ratingsQuery = createFakeLiveQuery([], ratingsState);
  return renderScreen(ScreenComponent, {
    params,
    routeNames: ['Compare', 'Report'],
    services: {
      reports: { observeReports: () => reportsQuery, observeRatings: () => ratingsQuery },
    },
  });
}

function pressElement(role, name) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

async function selectReports(...titles) {
  await pressElement('button', 'Compare');
  for (const title of titles) await pressElement('checkbox', new RegExp(title));
}

describe('Reports tab', () => {
  test('says where reports come from when there is none', async () => {
    await renderWithReports(ReportsScreen, { reports: [] });

    expect(screen.getByText(/After each viewing you join/)).toBeOnTheScreen();
  });

  test('sorts by rent', async () => {
    await renderWithReports(ReportsScreen);

    await pressElement('radio', 'Lowest rent');

    const titles = screen.getAllByText(/^Home/).map((text) => text.props.children);
    expect(titles).toEqual(['Home 1', 'Home 2', 'Home 4', 'Home 3', 'Home 0']);
  });

  test('needs two reports to compare', async () => {
    await renderWithReports(ReportsScreen);

    await selectReports('Home 0');

    expect(screen.getByRole('button', { name: 'Compare reports' })).toBeDisabled();
  });

  test('disables a fifth report', async () => {
    await renderWithReports(ReportsScreen);

    await selectReports('Home 0', 'Home 1', 'Home 2', 'Home 3');

    expect(screen.getByRole('checkbox', { name: /Home 4/ })).toBeDisabled();
  });

  test('disables a report that has never been ready', async () => {
    const pendingReport = buildReport({ state: 'pending', pdfKey: null, summaryJson: null });
    await renderWithReports(ReportsScreen, { reports: [...REPORTS, pendingReport] });

    await selectReports();

    expect(screen.getByRole('checkbox', { name: /Mews house/ })).toBeDisabled();
  });

  test('opens Compare with the reports in the order picked', async () => {
    const { navigation } = await renderWithReports(ReportsScreen);
    await selectReports('Home 3', 'Home 1');

    await pressElement('button', 'Compare 2 reports');

    expect(navigation.getCurrentRoute().params).toEqual({ reportIds: ['home3', 'home1'] });
  });
});

describe('Compare', () => {
  const params = { reportIds: ['home0', 'home1'] };

  test('announces the best value of a row', async () => {
    await renderWithReports(CompareScreen, { params });

    expect(screen.getByLabelText('Home 1, Rent per month: £1,200, best')).toBeOnTheScreen();
  });

  test('opens the report of a column', async () => {
    const { navigation } = await renderWithReports(CompareScreen, { params });

    await pressElement('button', /Open the report for Home 1/);

    expect(navigation.getCurrentRoute().params).toEqual({ viewingId: 'home1', tenantId: 'user-1' });
  });

  test('adds a column', async () => {
    await renderWithReports(CompareScreen, { params });

    await pressElement('button', 'Add or remove reports');
    await pressElement('checkbox', /Home 2/);
    await pressElement('button', 'Compare 3 reports');

    expect(await screen.findByLabelText('Home 2, Rent per month: £1,500')).toBeOnTheScreen();
  });

  test("averages the reports' own ratings offline", async () => {
    const ratingsState = { status: 'offline', data: undefined };

    await renderWithReports(CompareScreen, { params, ratingsState });

    expect(screen.getByLabelText('Home 0, Your average rating: 4.0')).toBeOnTheScreen();
  });
});
