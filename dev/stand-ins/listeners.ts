import type { Unsubscribe } from '@duckrow/frontend/src/services/system';

export class Listeners<Value = void> {
  private readonly handlers = new Set<(value: Value) => void>();

  readonly add = (handler: (value: Value) => void): Unsubscribe => {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  };

  tell(value: Value): void {
    for (const handler of [...this.handlers]) handler(value);
  }
}
