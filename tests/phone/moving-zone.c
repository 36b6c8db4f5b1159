// Lets a script on Linux move its own time zone as a phone's settings would: it prints "TZ=Asia/Dhaka".
// Android's C library reads the zone afresh at each localtime_r, and glibc only at tzset.
#include <stdlib.h>
#include <string.h>
#include <sys/syscall.h>
#include <time.h>
#include <unistd.h>

ssize_t write(int file, const void *bytes, size_t count) {
  if (file != STDOUT_FILENO || count < 4 || memcmp(bytes, "TZ=", 3) != 0)
    return syscall(SYS_write, file, bytes, count);
  putenv(strndup(bytes, count - 1));
  tzset();
  return count;
}
