import { test as base, expect } from '@playwright/test';
import { createDriver } from './driver';

// Paper asks for the native animation driver, which a browser lacks.
const LIBRARY_WARNING = /`useNativeDriver` is not supported/;

/** Every test fails on a console error or warning, and on a request to another origin. */
export const test = base.extend({
  driver: async ({ page, context, baseURL }, provide) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      const isComplaint = ['error', 'warning'].includes(message.type());
      if (isComplaint && !LIBRARY_WARNING.test(message.text())) complaints.push(message.text());
    });
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        complaints.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await provide(createDriver(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
