// The server's tests run the same cases.
export { default as WARNING_CASES } from '../../server/internal/gear/testdata/warning_cases.json';
