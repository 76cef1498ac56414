import { expect, it } from 'vitest';
import { matchesName } from './name-search';

const NAMES = ['José García', '山田 太郎', 'タナカ', 'Anne-Marie'];

it.each([
  ['  ', NAMES],
  ['GARCIA jose', ['José García']],
  ['ｊｏｓ', ['José García']],
  ['山田太郎', ['山田 太郎']],
  ['たなか', ['タナカ']],
  ['ﾀﾅ', ['タナカ']],
  ['anne marie', ['Anne-Marie']],
  ['.*', []],
])('finds “%s”', (typed, found) => expect(NAMES.filter(matchesName(typed))).toEqual(found));
