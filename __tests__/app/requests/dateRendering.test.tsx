import * as DayCellModule from '@/components/calendars/DayCell';

import { buildFormContext } from '../../support/fixtures/requests';
import { openRequestForm } from '../../support/requestScreens';
import { StubServer } from '../../support/StubServer';
import { fillField } from '../../support/TestPhone';

test('a keystroke in the request form re-renders no date', async () => {
  const renderDate = jest.spyOn(DayCellModule, 'DayCell');
  const server = new StubServer();
  server.stubRoute('get', '/request-form', () => buildFormContext());
  await server.launchApp();
  await openRequestForm('Leave', 'Annual leave');
  expect(renderDate).toHaveBeenCalled();
  renderDate.mockClear();

  await fillField('Reason', 'F');

  expect(renderDate).not.toHaveBeenCalled();
});
