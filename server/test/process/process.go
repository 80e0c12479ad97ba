// Package process runs the local daemons that tests and benchmarks need.
package process

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/exec"
	"time"

	"github.com/samber/lo"
)

const (
	startTimeout     = 30 * time.Second
	pollInterval     = 20 * time.Millisecond
	logTailSizeBytes = 2000
)

// Process is a child process whose output goes to a log file.
type Process struct {
	command *exec.Cmd
	logPath string
	exited  chan struct{}
}

// Start starts command with its output in a new file in logDirectory. The caller kills the process.
func Start(command *exec.Cmd, logDirectory string) (*Process, error) {
	logFile, err := os.CreateTemp(logDirectory, "*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", command.Path, err)
	}
	process := &Process{command: command, logPath: logFile.Name(), exited: make(chan struct{})}
	go func() {
		_ = command.Wait()
		close(process.exited)
	}()
	return process, nil
}

// WaitForPort returns once the loopback port accepts a connection. If the process exits or
// startTimeout passes first, the error holds the end of its log.
func (p *Process) WaitForPort(ctx context.Context, port int) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for {
		if connection, err := new(net.Dialer).DialContext(ctx, "tcp", FormatAddress(port)); err == nil {
			return connection.Close()
		}
		select {
		case <-p.exited:
			return fmt.Errorf("%s exited before listening on port %d:\n%s", p.command.Path, port, p.readLogTail())
		case <-ctx.Done():
			return fmt.Errorf("wait for %s on port %d: %w\n%s", p.command.Path, port, ctx.Err(), p.readLogTail())
		case <-time.After(pollInterval):
		}
	}
}

// Kill sends SIGKILL and waits for the exit. It does nothing for a nil or exited process.
func (p *Process) Kill() {
	if p != nil {
		_ = p.command.Process.Kill()
		<-p.exited
	}
}

// GetPID returns the process id.
func (p *Process) GetPID() int {
	return p.command.Process.Pid
}

// ReadLog returns the output so far.
func (p *Process) ReadLog() string {
	return string(lo.Must(os.ReadFile(p.logPath)))
}

func (p *Process) readLogTail() string {
	log := p.ReadLog()
	return log[max(0, len(log)-logTailSizeBytes):]
}

// FindFreePorts returns portCount distinct loopback ports that are not in use.
func FindFreePorts(portCount int) []int {
	ports := make([]int, portCount)
	for index := range ports {
		listener := lo.Must(net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)}))
		defer listener.Close()
		ports[index] = listener.Addr().(*net.TCPAddr).Port
	}
	return ports
}

// FormatAddress returns the loopback address with the given port.
func FormatAddress(port int) string {
	return fmt.Sprintf("127.0.0.1:%d", port)
}
