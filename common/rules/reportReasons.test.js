import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listReportReasons } from './reportReasons.js';

test('of the listings, only a job is offered job scam', () => {
  assert.ok(listReportReasons({ targetType: 'listing', isJob: true }).includes('jobScam'));
  assert.ok(!listReportReasons({ targetType: 'listing' }).includes('jobScam'));
});

test('only a phrase is offered wrong translation', () => {
  assert.ok(listReportReasons({ targetType: 'phrase' }).includes('wrongTranslation'));
  assert.ok(!listReportReasons({ targetType: 'post' }).includes('wrongTranslation'));
});
