import { render, screen } from '@testing-library/react-native';
import { speak } from '../../../../tests/support/locale';
import { HealthTable } from './HealthTable';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-GB', 'Wed 6'],
  ['de-DE', 'Mi 6'],
])('days are named in %s, where Hermes on iOS calls a weekday a literal', (locale, day) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (
    this: Intl.DateTimeFormat,
    date,
  ) {
    return [{ type: 'literal', value: this.format(date) }];
  });
  speak(locale);
  render(<HealthTable days={['2027-01-06']} totals={{}} />);
  expect(screen.getByText(day)).toBeOnTheScreen();
});
