import { createEventParser } from './eventStream';

test('parses an event that arrives one byte at a time', () => {
  const parseEvents = createEventParser();
  const bytes = new TextEncoder().encode('event: delta\ndata: {"text":"-5 °C"}\n\n');

  const events = [...bytes].flatMap((byte) => parseEvents(Uint8Array.of(byte)));

  expect(events).toEqual([{ name: 'delta', data: { text: '-5 °C' } }]);
});

test('ignores a body that is not an event stream', () => {
  expect(createEventParser()(new TextEncoder().encode('<h1>Hut Wi-Fi</h1>\n\n'))).toEqual([]);
});
