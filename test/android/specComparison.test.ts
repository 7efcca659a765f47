import { findSpecMismatches } from '../../dev/checks/specComparison';

const JAVA_SPEC = `
public abstract class NativeClockSpec extends ReactContextBaseJavaModule implements TurboModule {
  protected final void emitOnElapsed(double value) {}
  public abstract double getTimeMs();
  public abstract void startTimer(double timerId, Promise promise);
}`;

const KOTLIN_SOURCE = `
val factories = mapOf(NativeClockSpec.NAME to ::ClockModule)
class ClockModule(context: ReactApplicationContext) : NativeClockSpec(context) {
    override fun getTimeMs(): Double = 0.0
    override fun startTimer(
        timerId: Double,
        promise: Promise,
    ) {
        emitOnElapsed(timerId)
    }
}`;

it('accepts a module that matches its spec', () => {
  expect(findSpecMismatches(JAVA_SPEC, [KOTLIN_SOURCE])).toEqual([]);
});

it.each([
  ['a wrong parameter type', 'timerId: Double', 'timerId: Int', 'startTimer'],
  ['a wrong return type', '(): Double', '(): Long', 'getTimeMs'],
  ['an event that is never emitted', 'emitOnElapsed', 'println', 'emitOnElapsed'],
  ['a missing registration', 'NativeClockSpec.NAME', '"Clock"', 'does not register'],
  ['a missing module', ': NativeClockSpec(', ': OtherSpec(', 'no Kotlin class'],
])('reports %s', (_, original, replacement, expectedText) => {
  const errors = findSpecMismatches(JAVA_SPEC, [KOTLIN_SOURCE.replace(original, replacement)]);

  expect(errors).toEqual([expect.stringContaining(expectedText)]);
});
