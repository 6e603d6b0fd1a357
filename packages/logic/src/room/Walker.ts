import { clamp } from 'es-toolkit';
import { bookAt, placeOfBook, shelfAt, type PlacedBook } from './books';
import { JOINERY, ROOM, type RoomLayout } from './layout';
import { lampsOf, type Obstacle } from './objects';
import { sightOf, type Glance, type Pose } from './sight';
import { pathBetween, stride, withinWalls, type Floor, type FloorPoint } from './steps';

const EYE_HEIGHT = 1.55;
/** Metres, radians and pulls a second. */
const SPEED = { walk: 1.7, guided: 2.4, climb: 2.5, turn: 1.8, pull: 4 } as const;
const STEEPEST = 1.2;
const READING_DISTANCE = 0.7;
const ARM = 1.5;
/** A guided walk along a great hall skips all but its last few metres. */
const LONGEST_WALK = 5;

/** How far out a book is: in its row, tipped forward, or in the hand. */
const PULL = { shelved: 0, shown: 1, taken: 2.4 } as const;

/** What the reader is holding down, each from -1 to 1. */
export interface Push {
  ahead: number;
  right: number;
  turn: number;
}

export const NO_PUSH: Push = { ahead: 0, right: 0, turn: 0 };

interface Route {
  from: Pose;
  to: Pose;
  path: (part: number) => FloorPoint;
  seconds: number;
  elapsed: number;
}

const towards = (value: number, goal: number, most: number): number =>
  Math.abs(goal - value) <= most ? goal : value + Math.sign(goal - value) * most;

/** A visitor to the room: where they stand, where they are going and which book they have out. */
export class Walker {
  pose: Pose;
  book: PlacedBook | undefined;
  pull: number = PULL.shelved;
  private pullGoal: number = PULL.shelved;
  private push = NO_PUSH;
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
    const sight = sightOf(this.pose, { right: 0, up: 0 }, this.floor.obstacles);
    return sight && sight.distance < ARM ? shelfAt(this.layout, sight.x, sight.y)?.id : undefined;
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

  steer(push: Push): void {
    this.push = push;
    if (push.ahead || push.right || push.turn) this.putBack();
  }

  look(left: number, up: number): void {
    const turnedAway = Math.cos(this.pose.yaw + left) < Math.SQRT1_2;
    if (this.route || turnedAway) this.putBack();
    const pitch = clamp(this.pose.pitch + up, -STEEPEST, STEEPEST);
    this.pose = { ...this.pose, yaw: this.pose.yaw + left, pitch };
  }

  /** Takes out a book within reach, and walks up to one that is further away. */
  tap(glance: Glance): void {
    const sight = sightOf(this.pose, glance, this.floor.obstacles);
    const book = sight && bookAt(this.layout, sight.x, sight.y);
    this.putBack();
    if (book && sight.distance < ARM) this.hold(book, PULL.taken);
    else if (book) this.visit(book);
  }

  visit(book: PlacedBook): void {
    const spot = { x: book.x + book.width / 2, z: JOINERY.front + READING_DISTANCE };
    const to = { ...spot, y: book.y + book.height / 2, yaw: 0, pitch: 0 };
    const x = clamp(this.pose.x, to.x - LONGEST_WALK, to.x + LONGEST_WALK);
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

  /** Lets time pass. Tells whether more is to come, and of a book that has just come out whole. */
  advance(seconds: number): { moving: boolean; takenId?: string } {
    if (this.route) this.follow(this.route, seconds);
    else
      this.pull = towards(this.pull, this.pullGoal, this.instant ? Infinity : SPEED.pull * seconds);
    const pushed = Boolean(this.push.ahead || this.push.right || this.push.turn);
    if (pushed) this.walk(seconds);
    if (this.pull === PULL.taken && this.pullGoal === PULL.taken) {
      this.pullGoal = PULL.shown;
      return { moving: true, takenId: this.book?.book.id };
    }
    return { moving: pushed || this.route !== undefined || this.pull !== this.pullGoal };
  }

  private hold(book: PlacedBook | undefined, pullGoal: number): void {
    if (book?.book.id !== this.book?.book.id) this.pull = PULL.shelved;
    this.book = book;
    this.pullGoal = pullGoal;
  }

  private walk(seconds: number): void {
    const { ahead, right, turn } = this.push;
    const yaw = this.pose.yaw - turn * SPEED.turn * seconds;
    const reach = (SPEED.walk * seconds) / Math.max(1, Math.hypot(ahead, right));
    const by = {
      x: (right * Math.cos(yaw) - ahead * Math.sin(yaw)) * reach,
      z: (-right * Math.sin(yaw) - ahead * Math.cos(yaw)) * reach,
    };
    // Sidling along a high or low shelf keeps the eye at it; stepping away stands up again.
    const atShelf = this.pose.z < JOINERY.front + 1.2 * READING_DISTANCE;
    const y = atShelf ? this.pose.y : towards(this.pose.y, EYE_HEIGHT, SPEED.climb * seconds);
    this.pose = { ...stride(this.pose, by, this.floor), y, yaw, pitch: this.pose.pitch };
  }

  private follow(route: Route, seconds: number): void {
    route.elapsed += seconds;
    const time = Math.min(1, route.elapsed / route.seconds);
    const part = time * time * (3 - 2 * time);
    const mix = (key: keyof Pose): number => route.from[key] * (1 - part) + route.to[key] * part;
    this.pose = { ...route.path(part), y: mix('y'), yaw: mix('yaw'), pitch: mix('pitch') };
    if (time === 1) this.route = undefined;
  }
}
