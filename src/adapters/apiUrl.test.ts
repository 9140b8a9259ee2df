import { parseApiUrl } from './apiUrl';

it('removes whitespace and trailing slashes', () => {
  expect(parseApiUrl(' https://gear.example/api/ ')).toBe('https://gear.example/api');
});

it.each([undefined, ''])('names the variable when it is %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

it('quotes an address without a scheme', () => {
  expect(() => parseApiUrl('gear.example:8000')).toThrow('is "gear.example:8000"');
});
