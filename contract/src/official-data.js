export const calls = {};

export const errors = {};
