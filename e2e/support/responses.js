// Replaces the server's answer for one path, to put a screen into a state for its screenshot.

const INTERNAL_ERROR_BODY = {
  error: { code: 'internal_error', message: 'Something went wrong. Please try again.' },
};

function interceptPath(page, pathname, handleRoute) {
  return page.route((url) => url.pathname === pathname, handleRoute);
}

/** The request never completes, which shows a loading or saving state. */
export function stallRequests(page, pathname) {
  return interceptPath(page, pathname, () => {});
}

export function failRequests(page, pathname) {
  return interceptPath(page, pathname, (route) => route.fulfill({ status: 500, json: INTERNAL_ERROR_BODY }));
}

export function stubEmptyList(page, pathname, extraFields = {}) {
  return interceptPath(page, pathname, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, ...extraFields } }),
  );
}
