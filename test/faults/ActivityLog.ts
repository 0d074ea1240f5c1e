/** What the users tapped and what the phones posted. The invariants compare the app with it. */
export class ActivityLog {
  readonly taps = [];
  readonly posts = [];
  readonly violations = [];
  private readonly tapsByRequest = new Map();

  constructor(
    private readonly notes,
    private readonly counts,
  ) {}

  countState(name) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  findNote(url) {
    return this.notes.find(note => note.qrUrl === url || note.printedUrl === url);
  }

  /**
   * A tap allows one request for each of `urls`. `request` identifies it, so it must be a new
   * object. A transfer is a new intention only if the user has seen the previous one recorded.
   */
  recordTap(phone, request, urls, seenMovementIds = []) {
    const seenTransferCount = this.posts.filter(
      post =>
        post.phone === phone &&
        post.request.action === 'transfer' &&
        seenMovementIds.includes(post.eventMark),
    ).length;
    const tap = {
      phone,
      request,
      intention: request.action === 'transfer' ? `transfer ${seenTransferCount}` : request.action,
      unsentMarks: urls.map(url => this.findNote(url).mark),
      remainingPostCount: Infinity,
      isActive: true,
    };
    this.taps.push(tap);
    this.tapsByRequest.set(request, tap);
    return tap;
  }

  recordPost(phone, { reference, request }: any = {}) {
    const tap = this.tapsByRequest.get(request);
    const note = this.findNote(reference?.qrUrl);
    const markIndex = tap?.isActive ? tap.unsentMarks.indexOf(note?.mark) : -1;
    if (markIndex < 0 || tap.remainingPostCount-- === 0) {
      this.violations.push(`${phone.name} sent ${request?.action} without a tap`);
      return undefined;
    }
    tap.unsentMarks.splice(markIndex, 1);
    const post = { phone, tap, note, request, intention: `${note.mark} ${tap.intention}` };
    if (this.posts.some(other => other.phone === phone && other.intention === post.intention)) {
      this.countState('repeatSent');
    }
    this.posts.push(post);
    return post;
  }

  recordKill(phone) {
    if (phone.core.declarations.inFlightIds.size > 0) {
      this.countState('killedInFlight');
    }
    for (const tap of this.taps.filter(other => other.phone === phone)) {
      tap.isActive = false;
    }
  }
}
