const formats = new Map<string, Intl.DateTimeFormat>();

/** The date and time as India writes them, such as "6 Jan 2027, 7:05 am". */
export function formatTime(time: number, language: string): string {
  // Making a format is far slower than using one.
  const format =
    formats.get(language) ??
    new Intl.DateTimeFormat(`${language}-IN`, {
      day: "numeric",
      month: "short",
      year: "numeric",
      hour: "numeric",
      minute: "2-digit",
    });
  formats.set(language, format);
  return format.format(time);
}
