export const TEST_ENVIRONMENT = {
  JWT_SECRET: 'a-secret-that-only-the-tests-use',
  MAIL_FROM: 'Ayumi <ayumi@example.com>',
  PORT: '0',
};
