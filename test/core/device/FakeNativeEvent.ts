import { createEmitter } from '../../../src/core/util/emitter';

/** A codegen `EventEmitter`: `subscribe` is the module's property, and `emit` is the Kotlin side. */
export function createFakeNativeEvent<Payload = void>() {
  const emitter = createEmitter<Payload>();
  return {
    emit: emitter.emit,
    subscribe: (listener: (payload: Payload) => void) => ({ remove: emitter.subscribe(listener) }),
  };
}
