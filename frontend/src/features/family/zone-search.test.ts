import { cityOfZone, searchZones } from './zone-search';

test.each([
  [' NEW  york', 'America/New_York'],
  ['lond', 'Europe/London'],
  ['são paulo', 'America/Sao_Paulo'],
  ['koln', 'Europe/Berlin'],
  ['india', 'Asia/Kolkata'],
  ['calcutta', 'Asia/Kolkata'],
  ['beijing', 'Asia/Shanghai'],
  ['europe/paris', 'Europe/Paris'],
])('“%s” finds %s first', (typed, zone) => {
  expect(searchZones(typed)[0]).toBe(zone);
});

test('a country finds each of its zones', () => {
  expect(searchZones('spain')).toEqual(expect.arrayContaining(['Europe/Madrid', 'Atlantic/Canary']));
});

test('a place that does not exist finds nothing', () => {
  expect(searchZones('Duckburg')).toEqual([]);
});

test('a zone is called by its city', () => {
  expect(cityOfZone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
