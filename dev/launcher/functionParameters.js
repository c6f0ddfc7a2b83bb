/**
 * Values for the functions' `define*` parameters. The emulator prompts for any parameter that has
 * no value here, even one with a default, so every parameter must be listed.
 */
export function getFunctionParameters() {
  return { PUSH_MUTATIONS_MIN_INSTANCES: 0 };
}
