const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

function toKotlinType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

/** Returns each abstract method as the start of its Kotlin override. */
function listExpectedOverrides(javaSpec: string): string[] {
  const methods = [...javaSpec.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)];
  return methods.map(([, returnType = '', name, parameterList = '']) => {
    const parameters = [...parameterList.matchAll(/(\w+) (\w+)/g)].map(
      ([, type = '', parameterName]) => `${parameterName}: ${toKotlinType(type)}`,
    );
    const suffix = returnType === 'void' ? ' {' : `: ${toKotlinType(returnType)}`;
    return `override fun ${name}(${parameters.join(', ')})${suffix}`;
  });
}

function joinWrappedLines(kotlinSource: string): string {
  return kotlinSource
    .replace(/\(\s+/g, '(')
    .replace(/,\s+\)/g, ')')
    .replace(/\s+/g, ' ');
}

/** Compares by text, because the Kotlin compiler cannot resolve a module without the Android SDK. */
export function findSpecMismatches(javaSpec: string, kotlinSources: string[]): string[] {
  const specName = /public abstract class (\w+)/.exec(javaSpec)?.[1];
  const sources = kotlinSources.map(joinWrappedLines);
  const moduleSource = sources.find((source) => source.includes(`: ${specName}(`));
  if (moduleSource === undefined) {
    return [`${specName}: no Kotlin class extends it`];
  }

  const emitCalls = javaSpec.match(/\bemit\w+\(/g) ?? [];
  const errors = [...listExpectedOverrides(javaSpec), ...emitCalls]
    .filter((expected) => !moduleSource.includes(expected))
    .map((expected) => `${specName}: its Kotlin module lacks "${expected}"`);
  if (!sources.some((source) => source.includes(`${specName}.NAME to `))) {
    errors.push(`${specName}: LapboardPackage does not register it`);
  }
  return errors;
}
