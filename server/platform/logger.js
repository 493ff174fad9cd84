// Only trouble is logged, and only these fields: a URL can hold a code, and a database error the whole row.
export const loggerOptions = {
  level: 'warn',
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  },
};
