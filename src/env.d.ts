// Types `process.env` values as `string | undefined`; without this reference Expo declares them as `any`.
/// <reference types="expo/types" />
