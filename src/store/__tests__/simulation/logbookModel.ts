interface ModelEntry {
  protocolId: string;
  status: 'injected' | 'skipped';
  loggedAt: string | null;
  vialId: string | null;
}

interface ModelVial {
  id: string;
  protocolId: string;
  totalDoses: number;
  dosesRemaining: number;
  openedAt: string;
  closedAt: string | null;
}

/** What the user has recorded, kept by the plainest code that follows the rules. */
export class LogbookModel {
  entries: Record<string, ModelEntry> = {};
  /** Oldest first. */
  vials: ModelVial[] = [];

  clone(): LogbookModel {
    return Object.assign(new LogbookModel(), JSON.parse(JSON.stringify(this)));
  }

  inject(id: string, protocolId: string, loggedAt: string): void {
    const entry = this.entries[id];
    if (entry?.status === 'injected') {
      entry.loggedAt = loggedAt;
      return;
    }
    const date = loggedAt.slice(0, 10);
    const vial = this.listVials(protocolId).findLast(
      ({ openedAt, closedAt }) => openedAt <= date && (closedAt === null || date < closedAt),
    );
    const usedVial = vial && vial.dosesRemaining > 0 ? vial : null;
    if (usedVial) usedVial.dosesRemaining--;
    this.entries[id] = { protocolId, status: 'injected', loggedAt, vialId: usedVial?.id ?? null };
  }

  skip(id: string, protocolId: string): void {
    this.deleteEntry(id);
    this.entries[id] = { protocolId, status: 'skipped', loggedAt: null, vialId: null };
  }

  deleteEntry(id: string): void {
    const vial = this.vials.find((candidate) => candidate.id === this.entries[id]?.vialId);
    if (vial && vial.dosesRemaining < vial.totalDoses) vial.dosesRemaining++;
    delete this.entries[id];
  }

  listVials(protocolId: string): ModelVial[] {
    return this.vials.filter((vial) => vial.protocolId === protocolId);
  }

  startVial(vial: Omit<ModelVial, 'closedAt'>): void {
    const previousVial = this.listVials(vial.protocolId).at(-1);
    if (previousVial) previousVial.closedAt ??= vial.openedAt;
    this.vials.push({ ...vial, closedAt: null });
  }

  deleteVial(vialId: string): void {
    this.vials = this.vials.filter(({ id }) => id !== vialId);
    for (const entry of Object.values(this.entries)) {
      if (entry.vialId === vialId) entry.vialId = null;
    }
  }

  deleteProtocol(protocolId: string): void {
    this.vials = this.vials.filter((vial) => vial.protocolId !== protocolId);
    for (const [id, entry] of Object.entries(this.entries)) {
      if (entry.protocolId === protocolId) delete this.entries[id];
    }
  }
}
