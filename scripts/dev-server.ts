// The server from its sources, which scripts/dev.js starts again at every change.
import 'reflect-metadata';
import { serve } from '../api/src/cli/serve';
import { readSettings } from '../api/src/common/settings';

void serve(readSettings(process.env));
