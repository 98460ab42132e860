import { runBackend } from './runBackend';

runBackend(process.env);
