#!/usr/bin/env node
import { runMvm } from './cli/program.ts';

await runMvm();
