/** What the running test asked of a stand-in, through `setStandIn`. Read it at each call: tests change it. */
export function standInSetting<Value>(name: string): Value | undefined {
  return (globalThis as { standIns?: Record<string, Value> }).standIns?.[name];
}
