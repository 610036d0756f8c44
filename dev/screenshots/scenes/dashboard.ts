import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'farm' },
  { name: 'barn', open: ({ tapText }) => tapText('Lambing shed') },
  {
    name: 'trends',
    async open({ t, tapText, scrollToText }) {
      await tapText(t('chart.ranges.7d'));
      await scrollToText(t('dashboard.totalPower'));
    },
  },
  { name: 'empty', login: 'empty' },
  {
    name: 'error',
    async mockResponses(page) {
      await page.route(/\/(dashboard|devices|barns)(\?|$)/, (route) => route.abort());
    },
  },
];
