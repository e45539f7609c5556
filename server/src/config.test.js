import { describe, expect, it } from 'vitest';
import { readConfig } from './config.js';

const VALID_ENVIRONMENT = { DATABASE_URL: 'postgres://localhost/fanlight', JWT_SECRET: 'x'.repeat(32) };

describe('readConfig', () => {
  it('trusts no proxy by default', () => {
    expect(readConfig(VALID_ENVIRONMENT).trustedProxyCount).toBe(0);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['JWT_SECRET', undefined],
    ['JWT_SECRET', 'short'],
    ['PORT', 'eighty'],
  ])('names %s when its value is %j', (name, value) => {
    expect(() => readConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
  });
});
