import { clamp } from 'es-toolkit';
import { bookAt, placeOfBook, shelfAt, type PlacedBook } from './books';
import { BOOKCASE, ROOM, type RoomLayout } from './layout';
import { lampsOf, type Obstacle } from './objects';
import {
  castRay,
  moveAndSlide,
  pathBetween,
  withinWalls,
  type Floor,
  type FloorPoint,
  type Pose,
  type ViewRay,
} from './collision';

const EYE_HEIGHT = 1.55;
/** Per second: metres, radians for `turn`, and `PULL` units for `pull`. */
const SPEED = { walk: 1.7, guided: 2.4, climb: 2.5, turn: 1.8, pull: 4 } as const;
const MAX_PITCH = 1.2;
const READING_DISTANCE = 0.7;
const MAX_REACH = 1.5;
/** In a long room, a guided walk jumps to within this many metres of its goal. */
const MAX_GUIDED_DISTANCE = 5;

/** How far out a book is: in its row, tipped forward, or in the hand. */
const PULL = { shelved: 0, shown: 1, taken: 2.4 } as const;

/** The stick or keys, each axis from -1 to 1. */
export interface MoveInput {
  ahead: number;
  right: number;
  turn: number;
}

export const NO_INPUT: MoveInput = { ahead: 0, right: 0, turn: 0 };

interface Route {
  from: Pose;
  to: Pose;
  path: (progress: number) => FloorPoint;
  seconds: number;
  elapsed: number;
}

const moveTowards = (value: number, goal: number, maxStep: number): number =>
  Math.abs(goal - value) <= maxStep ? goal : value + Math.sign(goal - value) * maxStep;

/** The first-person camera: its pose, its route and the book that it has pulled out. */
export class Walker {
  pose: Pose;
  book: PlacedBook | undefined;
  pull: number = PULL.shelved;
  private pullGoal: number = PULL.shelved;
  private input = NO_INPUT;
  private route: Route | undefined;
  private floor: Floor;

  /** With `instant`, for reduced motion, guided moves arrive at once. */
  constructor(
    private layout: RoomLayout,
    private readonly instant: boolean,
  ) {
    this.floor = { width: layout.width, obstacles: [] };
    const door = withinWalls({ x: layout.rugs[0] ?? 0, z: ROOM.depth }, layout.width);
    this.pose = { ...door, y: EYE_HEIGHT, yaw: 0, pitch: -0.14 };
  }

  /** The book that the walker has reached and tipped out. */
  get shownId(): string | undefined {
    return this.route || this.pullGoal === PULL.shelved ? undefined : this.book?.book.id;
  }

  /** The shelf straight ahead, once it is within reach. */
  get facingShelfId(): string | undefined {
    const hit = castRay(this.pose, { right: 0, up: 0 }, this.floor.obstacles);
    return hit && hit.distance < MAX_REACH ? shelfAt(this.layout, hit.x, hit.y)?.id : undefined;
  }

  enter(layout: RoomLayout, objects: readonly Obstacle[]): void {
    this.layout = layout;
    this.floor = { width: layout.width, obstacles: [...objects, ...lampsOf(layout)] };
    this.pose = { ...this.pose, ...withinWalls(this.pose, layout.width) };
    const now = this.book && placeOfBook(layout, this.book.book.id);
    if (now?.x === this.book?.x && now?.y === this.book?.y) return;
    this.route = undefined;
    this.hold(undefined, PULL.shelved);
  }

  steer(input: MoveInput): void {
    this.input = input;
    if (input.ahead || input.right || input.turn) this.putBack();
  }

  look(left: number, up: number): void {
    const turnedAway = Math.cos(this.pose.yaw + left) < Math.SQRT1_2;
    if (this.route || turnedAway) this.putBack();
    const pitch = clamp(this.pose.pitch + up, -MAX_PITCH, MAX_PITCH);
    this.pose = { ...this.pose, yaw: this.pose.yaw + left, pitch };
  }

  /** Takes out a book within reach, and walks up to one that is further away. */
  tap(ray: ViewRay): void {
    const hit = castRay(this.pose, ray, this.floor.obstacles);
    const book = hit && bookAt(this.layout, hit.x, hit.y);
    this.putBack();
    if (book && hit.distance < MAX_REACH) this.hold(book, PULL.taken);
    else if (book) this.visit(book);
  }

  visit(book: PlacedBook): void {
    const spot = { x: book.x + book.width / 2, z: BOOKCASE.front + READING_DISTANCE };
    const to = { ...spot, y: book.y + book.height / 2, yaw: 0, pitch: 0 };
    const x = clamp(this.pose.x, to.x - MAX_GUIDED_DISTANCE, to.x + MAX_GUIDED_DISTANCE);
    const yaw = Math.atan2(Math.sin(this.pose.yaw), Math.cos(this.pose.yaw));
    const from = { ...this.pose, x, yaw };
    const seconds = 0.5 + Math.hypot(to.x - x, to.z - from.z) / SPEED.guided;
    const path = pathBetween(from, to, this.floor);
    this.route = { from, to, path, seconds, elapsed: this.instant ? seconds : 0 };
    this.hold(book, PULL.shown);
  }

  putBack(): void {
    this.route = undefined;
    this.pullGoal = PULL.shelved;
  }

  /** Steps one frame. Tells whether another is needed, and which book has just been taken out. */
  advance(seconds: number): { moving: boolean; takenId?: string } {
    if (this.route) this.follow(this.route, seconds);
    else
      this.pull = moveTowards(
        this.pull,
        this.pullGoal,
        this.instant ? Infinity : SPEED.pull * seconds,
      );
    const hasInput = Boolean(this.input.ahead || this.input.right || this.input.turn);
    if (hasInput) this.walk(seconds);
    if (this.pull === PULL.taken && this.pullGoal === PULL.taken) {
      this.pullGoal = PULL.shown;
      return { moving: true, takenId: this.book?.book.id };
    }
    return { moving: hasInput || this.route !== undefined || this.pull !== this.pullGoal };
  }

  private hold(book: PlacedBook | undefined, pullGoal: number): void {
    if (book?.book.id !== this.book?.book.id) this.pull = PULL.shelved;
    this.book = book;
    this.pullGoal = pullGoal;
  }

  private walk(seconds: number): void {
    const { ahead, right, turn } = this.input;
    const yaw = this.pose.yaw - turn * SPEED.turn * seconds;
    const reach = (SPEED.walk * seconds) / Math.max(1, Math.hypot(ahead, right));
    const by = {
      x: (right * Math.cos(yaw) - ahead * Math.sin(yaw)) * reach,
      z: (-right * Math.sin(yaw) - ahead * Math.cos(yaw)) * reach,
    };
    // The camera keeps a shelf's height while close to it, and otherwise returns to eye level.
    const atShelf = this.pose.z < BOOKCASE.front + 1.2 * READING_DISTANCE;
    const y = atShelf ? this.pose.y : moveTowards(this.pose.y, EYE_HEIGHT, SPEED.climb * seconds);
    this.pose = { ...moveAndSlide(this.pose, by, this.floor), y, yaw, pitch: this.pose.pitch };
  }

  private follow(route: Route, seconds: number): void {
    route.elapsed += seconds;
    const time = Math.min(1, route.elapsed / route.seconds);
    const progress = time * time * (3 - 2 * time);
    const mix = (key: keyof Pose): number =>
      route.from[key] * (1 - progress) + route.to[key] * progress;
    this.pose = { ...route.path(progress), y: mix('y'), yaw: mix('yaw'), pitch: mix('pitch') };
    if (time === 1) this.route = undefined;
  }
}
