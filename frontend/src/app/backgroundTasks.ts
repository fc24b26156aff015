import { listenForFixes } from '@/logbook/recorder';

listenForFixes();
