/** Makes `locale` the device's language for dates, until the returned spy is restored. */
export function speak(locale: string) {
  const { DateTimeFormat } = Intl;
  return jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((asked, options) => new DateTimeFormat(asked ?? locale, options));
}
