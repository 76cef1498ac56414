import { expect, it } from 'vitest';
import { crashReport } from './error-reports';

it('reports where a screen crashed, without the error’s words or the server’s name', () => {
  const error = new TypeError('Yuki is not a function');
  error.stack = `TypeError: ${error.message}\n    at f (https://meet.example.com/_expo/index-1e6d.js:12:345)`;
  expect(crashReport(error, 0)).toMatchObject({
    code: 'screen.TypeError',
    message: 'A screen crashed at index-1e6d.js:12:345',
  });
  expect(crashReport('Yuki', 0)).toMatchObject({ code: 'screen.failed', message: 'A screen crashed' });
});
