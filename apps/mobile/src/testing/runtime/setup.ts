import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { format } from 'node:util';
import '../phone/expo-modules';
import '../phone/native-modules';
import '../stand-ins/network';

/** What a development build would show in a red or a yellow box. */
let complaints: string[];

beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => void complaints.push(format(...parts).slice(0, 1000)));
  }
});

afterEach(() => expect(complaints).toEqual([]));
