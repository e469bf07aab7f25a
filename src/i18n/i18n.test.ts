import { i18n } from './i18n';

describe('plurals', () => {
  it.each([
    [0, '0 pytań'],
    [1, '1 pytanie'],
    [2, '2 pytania'],
    [5, '5 pytań'],
    [12, '12 pytań'],
    [21, '21 pytań'],
    [22, '22 pytania'],
  ])('selects the Polish form for count %i', (count, expectedText) => {
    expect(i18n.t('common.questionCount', { lng: 'pl', count })).toBe(expectedText);
  });

  it('selects the French singular for count 0', () => {
    expect(i18n.t('fleet.defectCount', { lng: 'fr', count: 0 })).toBe('0 défaut');
  });

  it('selects the Spanish plural for count 0', () => {
    expect(i18n.t('fleet.defectCount', { lng: 'es', count: 0 })).toBe('0 defectos');
  });
});
