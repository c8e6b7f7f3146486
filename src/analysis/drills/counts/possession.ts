/** The ball has changed hands once a neighbour leads by this many sightings. The athlete's own lead counts up to the same. */
const DECIDING_LEAD = 2;

/** Whether the ball is still the athlete's. It strays towards a bystander now and then. */
export class Possession {
  /** The latest sighting was nearer a neighbour, so the next should come soon. */
  isInDoubt = false;
  private neighbourLead = 0;

  /** Is told of each sighting. True when it is time to follow the neighbour instead. */
  changesHands(isNearerNeighbour: boolean): boolean {
    const lead = Math.max(-DECIDING_LEAD, this.neighbourLead + (isNearerNeighbour ? 1 : -1));
    const changes = lead >= DECIDING_LEAD;
    this.neighbourLead = changes ? 0 : lead;
    this.isInDoubt = isNearerNeighbour && !changes;
    return changes;
  }
}
