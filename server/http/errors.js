export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const invalidInput = fields =>
  new ApiError(
    400,
    'invalid_input',
    Object.entries(fields)
      .map(([name, message]) => `${name}: ${message}`)
      .join('; '),
    { fields },
  );

export const signInNeeded = () =>
  new ApiError(401, 'sign_in_needed', 'Sign in to continue');

export const forbidden = () =>
  new ApiError(403, 'forbidden', 'You may not do this');

export const officeNotVerified = () =>
  new ApiError(403, 'office_not_verified', 'Office not verified');

export const notFound = what =>
  new ApiError(404, 'not_found', `${what} not found`);

export const serverError = () =>
  new ApiError(500, 'server_error', 'The server failed; try again');

const CODE_BY_STATUS = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};
const DISK_FULL_CODES = ['SQLITE_FULL', 'ENOSPC', '53100'];

export const isDiskFull = ({ code }) => DISK_FULL_CODES.includes(code);

const schemaFields = problems =>
  Object.fromEntries(
    problems.map(({ instancePath, params, message }) => [
      params.missingProperty ?? instancePath.slice(1),
      message,
    ]),
  );

const asApiError = error => {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return invalidInput(schemaFields(error.validation));
  }
  if (error.statusCode < 500) {
    return new ApiError(
      error.statusCode,
      CODE_BY_STATUS[error.statusCode] ?? 'bad_request',
      error.message,
    );
  }
  return isDiskFull(error)
    ? new ApiError(
        507,
        'disk_full',
        "The server's disk is full, so nothing was saved",
      )
    : serverError();
};

export const sendError = (error, request, reply) => {
  const { status, code, message, details } = asApiError(error);
  if (status >= 500) {
    // The URL and a database error's other fields can hold what a user typed.
    request.log.error({
      route: `${request.method} ${request.routeOptions.url}`,
      stack: error.stack,
    });
  }
  reply.code(status).send({ code, message, ...details });
};
