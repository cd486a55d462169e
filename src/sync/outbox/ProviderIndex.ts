import { getOrdering } from '../mutations/mutationDefinitions';
import type { CompanyMutation, Dependency, OutboxItem } from './OutboxItem';

/** The items that provide each ordering key, so that a large batch is enqueued in linear time. */
export class ProviderIndex {
  private readonly providersByKey = new Map<string, OutboxItem[]>();

  constructor(items: OutboxItem[]) {
    items.forEach(item => this.addItem(item));
  }

  addItem(item: OutboxItem): void {
    for (const key of getOrdering(item).provides) {
      const providers = this.providersByKey.get(key) ?? [];
      providers.push(item);
      this.providersByKey.set(key, providers);
    }
  }

  findDependencies(companyMutation: CompanyMutation): Dependency[] {
    const { requires, follows, buildsOn } = getOrdering(companyMutation);
    const requiredItems = new Set([
      ...this.findProviders(requires),
      ...this.findProviders(buildsOn).filter(item => item.status === 'pending'),
    ]);
    const precedingItems = new Set([...requiredItems, ...this.findProviders(follows)]);
    return [...precedingItems].map(item => ({ itemId: item.id, isRequired: requiredItems.has(item) }));
  }

  private findProviders(keys: string[] = []): OutboxItem[] {
    return keys.flatMap(key => this.providersByKey.get(key) ?? []);
  }
}
