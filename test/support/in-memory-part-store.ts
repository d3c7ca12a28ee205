export class InMemoryPartStore {}
